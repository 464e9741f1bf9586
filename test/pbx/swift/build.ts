import path from 'node:path';
import { cached } from '../cached';
import { filesIn } from '../kotlin/binding';
import { ROOT } from '../paths';
import { runTool } from '../run-tool';

const HERE = path.join(ROOT, 'test/pbx/swift');
const WITH_SWIFT = path.join(HERE, 'with-swift.sh');
const BUILD_WRAPPER = path.join(HERE, 'build-wrapper.sh');
const IOS = path.join(ROOT, 'modules/telephony/ios');
const SOURCE_FOLDERS = [`${IOS}/Engine`, `${IOS}/Controls`, HERE];

/** Compiles the engine that ships into a program for Linux, and returns its command line. */
export async function buildSwiftHost(): Promise<string[]> {
  const wrapper = await cached('linphonesw', [BUILD_WRAPPER], (folder) =>
    runTool(WITH_SWIFT, [BUILD_WRAPPER, folder]),
  );
  // The glue needs Apple's frameworks, so its syntax is all that can be checked.
  await runTool(WITH_SWIFT, ['swiftc', '-frontend', '-parse', ...filesIn(IOS, '.swift')]);
  const sources = SOURCE_FOLDERS.flatMap((folder) => filesIn(folder, '.swift'));
  const built = await cached('swift', [BUILD_WRAPPER, ...sources], (folder) =>
    runTool(WITH_SWIFT, [
      ...['swiftc', '-swift-version', '5', '-warnings-as-errors', '-whole-module-optimization'],
      ...['-I', wrapper, '-L', wrapper, '-llinphonesw', '-o', path.join(folder, 'host')],
      ...sources,
    ]),
  );
  return [WITH_SWIFT, path.join(built, 'host')];
}
