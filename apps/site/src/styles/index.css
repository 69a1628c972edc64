@import '@fontsource/nunito/600.css';
@import '@fontsource/nunito/800.css';

/* CSS modules are unlayered, so they override these rules whatever the order of the bundles. */
@import './elements.css' layer(global);
@import './fields.css' layer(global);
@import './utilities.css' layer(global);
