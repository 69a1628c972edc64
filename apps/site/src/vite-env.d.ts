interface ImportMetaEnv {
  readonly EXPO_PUBLIC_SUBMISSION_EMAIL?: string
}
