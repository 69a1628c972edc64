/** As `data-tone`, sets the `--tone` and `--tone-container` colours in styles/utilities.css. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error'
