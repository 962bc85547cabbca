import { bundleFunctions } from './bundleFunctions';

void bundleFunctions('functions/src/index.ts', 'functions/lib/index.js');
