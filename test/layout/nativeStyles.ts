import { execFileSync } from 'node:child_process';
import { deserialize } from 'node:v8';

/** What NativeWind compiles the app's classes to on a phone. */
export const nativeStyles = (platform: string) =>
  deserialize(
    execFileSync(process.execPath, [require.resolve('./compileStyles')], {
      env: { ...process.env, NATIVEWIND_OS: platform },
      maxBuffer: Infinity,
    }),
  );
