export { PracticeScreen as default } from '../phone/practice/PracticeScreen';
