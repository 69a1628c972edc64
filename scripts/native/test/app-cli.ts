import { execSync } from 'node:child_process'
import path from 'node:path'

export const APP_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile')

/** Runs an installed command-line tool in the app's directory, and parses its JSON output. */
export function runJsonCommand(command: string): unknown {
  const output = execSync(`npx --no -- ${command} --json`, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  return JSON.parse(output)
}
