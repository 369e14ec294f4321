import { once } from 'node:events'
import { text as readText } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

import { createMailSender } from '@/adapters/mailSender'
import { createSmsSender } from '@/adapters/smsSender'

import { findFreePort, listenOnLoopback } from '../../dev/server/network'

describe('SMS gateway', () => {
  const sendThroughGateway = async (text, status = 202) => {
    let parameters
    const gateway = await listenOnLoopback((request, response) => {
      parameters = Object.fromEntries(new URL(request.url, gateway.url).searchParams)
      response.writeHead(status).end()
    })
    await createSmsSender(`${gateway.url}/cgi-bin/sendsms?username=qist`)({
      to: '92123456',
      subject: '',
      text,
    }).finally(gateway.stop)
    return parameters
  }

  test('English text is sent as one parameter, without UCS-2', async () => {
    expect(await sendThroughGateway('OMR\u00a05 &to=1')).toEqual({
      username: 'qist',
      to: '+96892123456',
      text: 'OMR 5 &to=1',
      charset: 'UTF-8',
    })
  })

  test('Arabic text asks for UCS-2', async () => {
    expect(await sendThroughGateway('رمز 123456')).toMatchObject({ text: 'رمز 123456', coding: '2' })
  })

  test('a refusal rejects without the recipient or the text', async () => {
    await expect(sendThroughGateway('123456', 503)).rejects.toThrow(/^SMS gateway responded with status 503$/)
  })
})

describe('SMTP', () => {
  const message = { to: 'buyer@example.test', subject: 'Code', text: 'Your code is 123456' }

  test('delivers the message to the recipient', async () => {
    let delivery
    const server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      onData: async (stream, session, callback) => {
        delivery = { recipient: session.envelope.rcptTo[0].address, content: await readText(stream) }
        callback()
      },
    })
    const listener = server.listen(0, '127.0.0.1')
    await once(listener, 'listening')
    await createMailSender(
      `smtp://127.0.0.1:${listener.address().port}`,
      'qist@example.test',
    )(message).finally(() => listener.close())
    expect(delivery).toEqual({ recipient: message.to, content: expect.stringContaining(message.text) })
  })

  test('an unreachable server rejects without the recipient', async () => {
    const sendMail = createMailSender(`smtp://127.0.0.1:${await findFreePort()}`, 'qist@example.test')
    await expect(sendMail(message)).rejects.toThrow(/^SMTP delivery failed with E[A-Z]+$/)
  })
})
