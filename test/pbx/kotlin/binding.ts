import { readdirSync, realpathSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { cached } from '../cached';
import { ROOT, TOOLS } from '../paths';
import { runTool } from '../run-tool';

const SOURCE = path.join(TOOLS, 'linphone');
const HEADERS = '/usr/include/linphone';
export const KOTLIN_LIBS = path.join(TOOLS, 'kotlin/libexec/kotlin/lib');

type Edit = [RegExp, string];

const JAVA_EDITS: Edit[] = [
  // Kotlin reads these annotations too, so a null mistake fails here as it would for Android.
  [/androidx\.annotation/g, 'org.jetbrains.annotations'],
  [/\bNonNull\b/g, 'NotNull'],
  [/mediastream\.Log;/g, 'core.tools.Log;'],
  [/^import (android|org\.linphone\.mediastream).*|^.*android\.util\.Log.*/gm, ''],
  [
    /System\.loadLibrary\("c\+\+_shared"\).*?dumpCapabilities\(\)/s,
    'System.loadLibrary("binding")',
  ],
  [/\w+ (native )?org\.linphone\.mediastream\.Factory \w+\(.*?\)(;| \{.*?\})/gs, ''],
];

const THREAD_ENV = `
static JNIEnv *ms_get_jni_env() {
  struct Attachment { ~Attachment() { jvm->DetachCurrentThread(); } };
  JNIEnv *env = nullptr;
  if (jvm->GetEnv((void **)&env, JNI_VERSION_1_2) != JNI_OK) {
    jvm->AttachCurrentThreadAsDaemon((void **)&env, nullptr);
    thread_local Attachment attachment;
  }
  return env;
}`;

const JNI_EDITS: Edit[] = [
  [/^#include.*(cpu-features|msjava).*/gm, ''],
  [/^void linphone_android_log_handler.*?(?=^static jstring get_jstring_from_char)/ms, ''],
  [/^JNIEXPORT[^\n]*getMediastreamerFactory.*?^\}/ms, ''],
  [/^.*ms_factory_class.*/gm, ''],
  [/^static JavaVM \*jvm.*/m, `$&${THREAD_ENV}`],
];

export function filesIn(folder: string, extension: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(folder, name))
    .sort();
}

async function edit(file: string, edits: Edit[]): Promise<void> {
  const original = await readFile(file, 'utf8');
  await writeFile(
    file,
    edits.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), original),
  );
}

/** Runs liblinphone's own generator over the installed headers. */
async function generate(cwd: string): Promise<void> {
  await cp(path.join(SOURCE, 'coreapi/help/doc/doxygen/Doxyfile.in'), path.join(cwd, 'Doxyfile'));
  await edit(path.join(cwd, 'Doxyfile'), [
    [/@DOXYGEN_INPUT@/, `${HEADERS} ${HEADERS}/api ${HEADERS}/enums`],
    [
      /$/,
      '\nGENERATE_HTML=NO\nGENERATE_LATEX=NO\nGENERATE_MAN=NO\nFILE_PATTERNS=*.h\nRECURSIVE=NO\n',
    ],
  ]);
  await runTool('doxygen', [], { cwd });

  await cp(path.join(SOURCE, 'wrappers/java'), path.join(cwd, 'generator'), { recursive: true });
  await edit(path.join(cwd, 'generator/genwrapper.py'), [[/'rU'/g, "'r'"]]);
  await runTool('/usr/bin/python3', ['-B', 'generator/genwrapper.py', 'xml', '-o', '.'], {
    cwd,
    env: { PYTHONPATH: path.join(SOURCE, 'tools') },
  });
}

/**
 * Builds liblinphone's Java API, the one that Android apps use, for the desktop JVM. The folder
 * that it returns holds `classes/` and `libbinding.so`.
 */
export function buildBinding(): Promise<string> {
  const inputs = [path.join(ROOT, 'test/pbx/kotlin/binding.ts'), path.join(HEADERS, 'core.h')];
  return cached('binding', inputs, async (cwd) => {
    await generate(cwd);
    const generated = filesIn(path.join(cwd, 'java'), '.java');
    for (const file of generated) await edit(file, JAVA_EDITS);
    await edit(path.join(cwd, 'src/linphone_jni.cc'), JNI_EDITS);

    const helpers = ['CoreException', 'tools/Log'].map(
      (name) => `generator/classes/org/linphone/core/${name}.java`,
    );
    const jni = path.resolve(realpathSync('/usr/bin/javac'), '../../include');
    const javac = `-nowarn -encoding UTF-8 -d classes -cp ${KOTLIN_LIBS}/annotations-13.0.jar`;
    const gxx = `-w -fpermissive -shared -fPIC -I${jni} -I${jni}/linux -idirafter ${SOURCE}/include
      src/linphone_jni.cc -o libbinding.so -llinphone -lbellesip -lbctoolbox -lmediastreamer -lortp`;
    await Promise.all([
      runTool('/usr/bin/javac', [...javac.split(' '), ...generated, ...helpers], { cwd }),
      runTool('g++', gxx.split(/\s+/), { cwd }),
    ]);
  });
}
