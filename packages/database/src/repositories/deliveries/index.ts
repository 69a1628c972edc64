export * from './deliveries'
export * from './refused-logins'
