export type PracticeMode = 'all' | 'mistakes'
