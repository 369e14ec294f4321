import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'

export interface ServerProcess {
  url: string
  process: ChildProcess
  getOutput: () => string
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

/** Runs Node and resolves once it prints its address. Rejects with its output if it exits first. */
export const startServerProcess = async (
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> => {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  const closed = once(child, 'close')
  let output = ''

  const url = await new Promise<string>((resolve, reject) => {
    const appendOutput = (chunk: Buffer): void => {
      output += chunk.toString()
      const address = /"url":"([^"]+)"/.exec(chunk.toString())?.[1]
      if (address) {
        resolve(address)
      }
    }
    child.stdout?.on('data', appendOutput)
    child.stderr?.on('data', appendOutput)
    void closed.then(() => reject(new Error(`Process exited with code ${child.exitCode}: ${output}`)))
  })

  return {
    url,
    process: child,
    getOutput: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal)
      await closed
      return child.exitCode
    },
  }
}

/** Blanks every release setting, so that neither the shell nor a `.env` file reaches a test. */
export const BLANK_SETTINGS: NodeJS.ProcessEnv = {
  DATABASE_URL: '',
  DATA_KEY: '',
  HOST: '',
  PORT: '0',
  TLS_CERT: '',
  TLS_KEY: '',
  TRUST_PROXY: '',
  WEB_ORIGIN: '',
  SMS_GATEWAY_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  PHOTO_DIR: '',
}
