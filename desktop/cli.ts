const usage = `Usage: camera-survey <command>

  demo [--port 8090]
      Serve the app's screens on 127.0.0.1, on the stand-in site.
  scan [--window 8] [--protocols onvif,dhip,sadp] [--range FIRST-LAST] [--json]
      Find cameras and recorders on this computer's network.
  report JOB.json --type acceptance|survey --language en --out F.pdf [--no-photos]
      Issue a PDF from a job file.
  verify F.pdf
      Check that a PDF is as it was issued.`;

/** A command throws to fail; its message goes to stderr. */
type Command = (args: string[]) => Promise<void>;

const commands = new Map<string, () => Promise<Command>>([
  ['demo', async () => (await import('./commands/demo')).demo],
  ['scan', async () => (await import('./commands/scan')).scan],
  ['report', async () => (await import('./commands/report')).report],
  ['verify', async () => (await import('./commands/verify')).verify],
]);

export const run = async (argv: string[]) => {
  if (argv.some(word => word === '--help' || word === '-h')) {
    console.log(usage);
    return;
  }
  const [name, ...args] = argv;
  const load = commands.get(name);
  if (!load) {
    throw new Error(
      `${name ? `unknown command "${name}"` : 'no command given'}\n\n${usage}`,
    );
  }
  const command = await load();
  await command(args);
};
