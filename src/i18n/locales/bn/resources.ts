import attendance from './attendance.json';
import auth from './auth.json';
import camera from './camera.json';
import common from './common.json';
import desk from './desk.json';
import errors from './errors.json';
import kiosk from './kiosk.json';
import people from './people.json';
import rollCall from './rollCall.json';
import settings from './settings.json';
import setup from './setup.json';
import startup from './startup.json';
import terminal from './terminal.json';
import visitor from './visitor.json';

export const BENGALI_RESOURCES = {
  attendance,
  auth,
  camera,
  common,
  desk,
  errors,
  kiosk,
  people,
  rollCall,
  settings,
  setup,
  startup,
  terminal,
  visitor,
};
