export { WatchLinkScreen as default } from '../phone/watchLink/WatchLinkScreen';
