import { installWhatIsMissing } from './lib/install.mjs';
import { QUIET_EXPO, run } from './lib/shell.mjs';

installWhatIsMissing();
// One after the other: two exports at once corrupt NativeWind's cache. The bytecode compiler has no Arm Linux build.
for (const platform of ['android', 'ios']) {
  run(`expo export --platform ${platform} --no-bytecode --output-dir ../.cache/${platform}`, {
    cwd: 'app',
    env: QUIET_EXPO,
  });
}
