export { WelcomeScreen as default } from '../phone/welcome/WelcomeScreen';
