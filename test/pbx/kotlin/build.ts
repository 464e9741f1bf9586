import path from 'node:path';
import { cached } from '../cached';
import { ROOT, TOOLS } from '../paths';
import { runTool } from '../run-tool';
import { buildBinding, filesIn, KOTLIN_LIBS } from './binding';

const MODULE = path.join(ROOT, 'modules/telephony/android/src/main/java/app/offhook/telephony');
const SOURCE_FOLDERS = [
  path.join(MODULE, 'engine'),
  path.join(MODULE, 'controls'),
  path.join(ROOT, 'test/pbx/kotlin'),
];

// Many short-lived hosts run side by side, so start-up time and size matter more than speed.
const JVM_OPTIONS = ['-Xmx32m', '-XX:+UseSerialGC', '-XX:TieredStopAtLevel=1', '-XX:-UsePerfData'];

/** Compiles the engine that ships into a program for Linux, and returns its command line. */
export async function buildKotlinHost(): Promise<string[]> {
  const binding = await buildBinding();
  const libraries = `${binding}/classes:${KOTLIN_LIBS}/kotlin-stdlib.jar:/usr/share/java/gson.jar`;
  const sources = SOURCE_FOLDERS.flatMap((folder) => filesIn(folder, '.kt'));
  const classes = await cached('kotlin', sources, (folder) =>
    runTool(path.join(TOOLS, 'kotlin/bin/kotlinc'), [
      ...['-Werror', '-J-XX:TieredStopAtLevel=1', '-cp', libraries, '-d', folder],
      ...sources,
    ]),
  );
  return [
    '/usr/bin/java',
    ...JVM_OPTIONS,
    `-Djava.library.path=${binding}`,
    ...['-cp', `${classes}:${libraries}`, 'lab.MainKt'],
  ];
}
