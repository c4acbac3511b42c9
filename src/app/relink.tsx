export { RelinkScreen as default } from '../phone/relink/RelinkScreen';
