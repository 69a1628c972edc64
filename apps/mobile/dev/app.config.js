const { expo } = require('../app.json')

// The omitted keys configure native builds, and their asset paths are relative to the parent project.
const { android, icon, ios, plugins, ...runtimeConfig } = expo

module.exports = { ...runtimeConfig, platforms: [...expo.platforms, 'web'] }
