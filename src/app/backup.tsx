export { BackupScreen as default } from '../phone/backup/BackupScreen';
