import { applyLocalEnvironment } from '../../dev/environment';

applyLocalEnvironment();
