/** `npm run dev`: starts the API with its stand-ins, then Expo. When one exits, so does the other. */
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..');
const BACKEND_DIRECTORY = path.join(DEV_DIRECTORY, '../backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const EXPO_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_PORT = '8081';
const API_READY_PREFIX = 'API:';

const children = [];

function stopChildren() {
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function startExpo(host) {
  console.log(`Preview:     http://localhost:${EXPO_PORT}`);
  startChild(process.execPath, [EXPO_PATH, 'start', '--go', '--port', EXPO_PORT], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  });
}

if (!existsSync(PYTHON_PATH)) {
  console.error('backend/.venv does not exist. Run: poetry --project backend install');
  process.exit(1);
}

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? '127.0.0.1';
const apiProcess = startChild(PYTHON_PATH, ['-u', '-m', 'dev', '--public-host', host], {
  cwd: BACKEND_DIRECTORY,
  stdio: ['ignore', 'pipe', 'inherit'],
});
createInterface(apiProcess.stdout).on('line', (line) => {
  console.log(line);
  if (line.startsWith(API_READY_PREFIX)) startExpo(host);
});
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
