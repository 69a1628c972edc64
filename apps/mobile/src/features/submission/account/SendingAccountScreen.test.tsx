import { fireEvent, screen } from 'expo-router/testing-library'

import { createTestDevice, fillField, pressButton, pressControl, renderApp } from '../../../../test'
import { createDeviceWithAccount, MAIL_CREDENTIALS } from '../../../../test/submission-setup'
import { loadAccount, saveAccount } from './account-storage'

let device

async function getStoredCredentials() {
  return (await loadAccount(device.secureStorage))?.credentials
}

describe('without an account', () => {
  async function fillForm() {
    await fillField('Server', 'smtp.school.example')
    await fillField('E-mail address', 'tablets@school.example')
    await fillField('User name', 'tablets')
    await fillField('Password', 'stored-password')
  }

  beforeEach(async () => {
    device = await createTestDevice()
    await renderApp(device, '/sending-account')
  })

  test('saves the account in secure storage', async () => {
    await fillForm()

    await pressButton('Save')

    expect(await getStoredCredentials()).toEqual(MAIL_CREDENTIALS)
    expect(screen.getByText('smtp.school.example, port 465')).toBeOnTheScreen()
  })

  test('fills in the server from a preset', async () => {
    await pressButton(/^Provider/)
    await pressControl('radio', /^Gmail/)

    expect(screen.getByLabelText('Server')).toHaveDisplayValue('smtp.gmail.com')
  })

  test('suggests the address as the user name', async () => {
    await fillField('E-mail address', 'tablets@school.example')

    fireEvent(screen.getByLabelText('User name'), 'focus')

    expect(await screen.findByLabelText('User name')).toHaveDisplayValue('tablets@school.example')
  })

  test('explains that port 587 does not work', async () => {
    await fillForm()
    await fillField('Port', '587')

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(/587 and 25 do not work/)
  })

  test('keeps the typed values when the write fails', async () => {
    jest.spyOn(device.secureStorage, 'setItem').mockRejectedValue(new Error('Keychain error'))
    await fillForm()

    await pressButton('Save')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByLabelText('User name')).toHaveDisplayValue('tablets')
  })
})

describe('with an account', () => {
  beforeEach(async () => {
    device = await createDeviceWithAccount()
    await renderApp(device, '/sending-account')
  })

  test('never puts the stored password in the form', async () => {
    await pressButton('Change account')

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('')
  })

  test('keeps the password when only the address changes', async () => {
    await pressButton('Change account')
    await fillField('E-mail address', 'results@school.example')

    await pressButton('Save')

    expect(await getStoredCredentials()).toMatchObject({
      senderAddress: 'results@school.example',
      password: 'stored-password',
    })
  })

  test.each([
    ['Server', 'smtp.student.example'],
    ['Port', '2465'],
    ['User name', 'student'],
  ])('asks for the password again when %s changes', async (label, value) => {
    await pressButton('Change account')
    await fillField(label, value)

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(/enter the password again/)
    expect(await getStoredCredentials()).toEqual(MAIL_CREDENTIALS)
  })

  test('never stores the old password beside another server', async () => {
    const credentials = { ...MAIL_CREDENTIALS, host: 'smtp.student.example', password: '' }

    await expect(saveAccount(device, credentials)).rejects.toThrow('No password is stored')
  })

  test('deletes the password with the account', async () => {
    await pressButton('Remove account')
    await pressButton('Remove')

    expect(device.secureStorage.values.size).toBe(0)
  })

  test('sends a test e-mail with the stored login', async () => {
    await fillField('Send a test to', 'teacher@school.example')

    await pressButton('Send a test e-mail')

    expect(device.createResultMailer).toHaveBeenCalledWith(MAIL_CREDENTIALS)
    expect(device.resultMailer.sentMessages).toMatchObject([{ to: 'teacher@school.example' }])
    expect(screen.getByText('Test e-mail sent')).toBeOnTheScreen()
  })

  test('shows why a test e-mail failed', async () => {
    device.resultMailer.failSends('loginRefused')

    await pressButton('Send a test e-mail')

    expect(screen.getByRole('alert')).toHaveTextContent('Password refused')
  })
})
