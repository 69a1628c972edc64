import { runJsonCommand } from './test/app-cli'

// Introspection runs the config plugins of `expo prebuild` without writing the native projects.
const config = runJsonCommand('expo config --type introspect')
const { android, ios } = config._internal.modResults

test('disables the sitemap route, which a link could open during a class test', () => {
  expect(config.extra.router.sitemap).toBe(false)
})

describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest
  const [application] = manifest.application
  const [mainActivity] = application.activity

  function getAttributeValues(elements, attributeName) {
    return elements.flatMap((element) => element.$[`android:${attributeName}`] ?? [])
  }

  const intentFilters = mainActivity['intent-filter'].map(({ action, category, data = [] }) => ({
    actions: getAttributeValues(action, 'name'),
    categories: getAttributeValues(category, 'name'),
    schemes: getAttributeValues(data, 'scheme'),
    mimeTypes: getAttributeValues(data, 'mimeType'),
  }))

  test('opens tallyword:// links from a browser', () => {
    expect(intentFilters).toContainEqual({
      actions: ['android.intent.action.VIEW'],
      categories: ['android.intent.category.DEFAULT', 'android.intent.category.BROWSABLE'],
      schemes: expect.arrayContaining(['tallyword']),
      mimeTypes: [],
    })
  })

  test('opens untyped and text attachments', () => {
    expect(intentFilters).toContainEqual({
      actions: ['android.intent.action.VIEW'],
      categories: ['android.intent.category.DEFAULT'],
      schemes: expect.arrayContaining(['content']),
      mimeTypes: [
        'application/octet-stream',
        'text/plain',
        'text/csv',
        'text/comma-separated-values',
        'text/tab-separated-values',
      ],
    })
  })

  test('is a share target for text and untyped files', () => {
    expect(intentFilters).toContainEqual({
      actions: ['android.intent.action.SEND'],
      categories: ['android.intent.category.DEFAULT'],
      schemes: [],
      mimeTypes: ['text/*', 'application/octet-stream'],
    })
  })

  test('requests only the permissions for the network and haptics', () => {
    const permissions = manifest['uses-permission'].filter(
      (permission) => permission.$['tools:node'] !== 'remove',
    )

    expect(getAttributeValues(permissions, 'name').sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ])
  })

  // expo-secure-store's backup rules include shared preferences only, which omits the database.
  test('backs up all app data', () => {
    expect(application.$['android:allowBackup']).toBe('true')
    expect(application.$['android:fullBackupContent']).toBeUndefined()
    expect(application.$['android:dataExtractionRules']).toBeUndefined()
  })

  test('follows the device orientation', () => {
    expect(mainActivity.$['android:screenOrientation']).toBe('unspecified')
  })
})

describe('Info.plist', () => {
  const { infoPlist } = ios

  test('opens tallyword:// links', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)

    expect(schemes).toContain('tallyword')
  })

  test('declares the .twlist and .twtest types', () => {
    const declarations = infoPlist.UTExportedTypeDeclarations.map((declaration) => [
      declaration.UTTypeIdentifier,
      declaration.UTTypeTagSpecification['public.filename-extension'],
    ])

    expect(declarations).toEqual([
      ['app.tallyword.word-list', ['twlist']],
      ['app.tallyword.class-test', ['twtest']],
    ])
  })

  test('opens its own types and text files', () => {
    const contentTypes = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)

    expect(contentTypes).toEqual([
      'app.tallyword.word-list',
      'app.tallyword.class-test',
      'public.plain-text',
      'public.comma-separated-values-text',
      'public.tab-separated-values-text',
    ])
  })

  test('receives a copy of an opened file', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false)
  })

  // expo-dev-launcher adds this key, and a build phase that strips it from release builds.
  test("requests no permission besides the development client's local network access", () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))

    expect(permissionKeys).toEqual(['NSLocalNetworkUsageDescription'])
  })

  test('supports portrait and landscape on an iPad', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ])
  })
})
