@import '../../../dashboard/src/styles/index.css';
@import './page.css';
@import './controls.css';
@import './handset.css';
@import './system.css';
