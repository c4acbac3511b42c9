export { TrainingScreen as default } from '../../phone/training/TrainingScreen';
