// The app's own Babel, as Metro runs it for a phone.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { MOBILE } from '../../../scripts/lib/paths';

const require = createRequire(join(MOBILE, 'package.json'));
export const babel = require('@babel/core');

export function forPhones(code: string, filename: string, presetOptions = {}) {
  return babel.transformSync(code, {
    filename,
    cwd: MOBILE,
    envName: 'production',
    ast: true,
    configFile: false,
    babelrc: false,
    compact: false,
    presets: [[require.resolve('babel-preset-expo'), presetOptions]],
    caller: { name: 'metro', bundler: 'metro', platform: 'android', supportsStaticESM: true },
  });
}
