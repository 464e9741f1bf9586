/* Every variable comes from the app's tokens: see lib/tokens.ts. */
@import './base.css';
@import './buttons.css';
@import './fields.css';
@import './surfaces.css';
@import './overlays.css';
@import './table.css';
@import './shell.css';
@import './pages.css';
