import { actions } from './actions';
import { activity } from './activity';
import { backup } from './backup';
import { capture } from './capture';
import { common } from './common';
import { demo } from './demo';
import { deviceImport } from './deviceImport';
import { devices } from './devices';
import { directions } from './directions';
import { hub } from './hub';
import { live } from './live';
import { mappings } from './mappings';
import { practice } from './practice';
import { rooms } from './rooms';
import { settings } from './settings';
import { shell } from './shell';
import { training } from './training';
import { watch } from './watch';
import { watchLink } from './watchLink';
import { welcome } from './welcome';

export const es = {
  actions,
  activity,
  backup,
  capture,
  common,
  demo,
  deviceImport,
  devices,
  directions,
  hub,
  live,
  mappings,
  practice,
  rooms,
  settings,
  shell,
  training,
  watch,
  watchLink,
  welcome,
};
