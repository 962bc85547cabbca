import { archive } from './archive';
import { auth } from './auth';
import { cartoon } from './cartoon';
import { circleSettings } from './circleSettings';
import { circles } from './circles';
import { common } from './common';
import { composer } from './composer';
import { corrections } from './corrections';
import { dataExport } from './dataExport';
import { emailReaders } from './emailReaders';
import { errors } from './errors';
import { fixtures } from './fixtures';
import { newsroom } from './newsroom';
import { participation } from './participation';
import { plans } from './plans';
import { portraits } from './portraits';
import { puzzles } from './puzzles';
import { reader } from './reader';
import { rhythm } from './rhythm';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { specialEdition } from './specialEdition';
import { device } from './device';

export const de = {
  archive,
  auth,
  cartoon,
  circleSettings,
  circles,
  common,
  composer,
  corrections,
  dataExport,
  emailReaders,
  errors,
  fixtures,
  newsroom,
  participation,
  plans,
  portraits,
  puzzles,
  reader,
  rhythm,
  search,
  settings,
  share,
  specialEdition,
  device,
};
