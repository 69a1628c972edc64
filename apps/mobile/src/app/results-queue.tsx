export { ResultsQueueScreen as default } from '../features/submission/queue/ResultsQueueScreen'
