import {palette} from '../../styles/palette.js';

const {sage, seafoam, mist, pine, deepPine, ink, slate, brick} = palette;

export const stylesheet = `
* { box-sizing: border-box; margin: 0 }
body { background: ${seafoam}; color: ${ink}; font: 1.125rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header { background: ${sage}; padding: 40px 20px 32px; text-align: center }
main, footer { max-width: 42rem; margin: auto; padding: 20px 16px; display: grid; gap: 20px }
footer { padding-top: 0; color: ${slate}; font-size: .875rem; text-align: center }
h1 { font-size: min(1.75rem, 12vw); line-height: 1.2; text-wrap: balance }
h2, h3 { font-size: min(1.25rem, 11vw); line-height: 1.3 }
img { display: block; margin: 0 auto 16px; border: 4px solid ${mist}; border-radius: 50%; object-fit: cover }
ul { padding: 0; list-style: none }
section, ul, .card { display: grid; gap: .625rem }
.card { padding: 16px; border-radius: 10px; background: ${mist}; box-shadow: 0 2px 6px ${pine}33 }
.role { margin-top: .25rem }
.text { white-space: pre-line }
.passage { color: ${deepPine}; font-weight: 600 }
.quiet { color: ${slate}; font-size: 1rem }
.problem { color: ${brick} }
nav { display: flex; flex-wrap: wrap; gap: .625rem }
nav a { flex: 1 1 6rem; padding: .625rem; border: 1px solid ${pine}; border-radius: 10px; background: ${mist}; color: ${deepPine}; font-weight: 600; text-align: center; text-decoration: none }
label { font-weight: 600 }
input, button { width: 100%; min-height: 3rem; padding: 0 .75rem; border-radius: 10px; font: inherit }
input { border: 1px solid ${pine}; background: ${mist}; color: inherit }
.tick { display: flex; align-items: center; gap: .625rem; font-weight: 400 }
.tick input { flex: none; width: 1.5rem; accent-color: ${pine} }
button { border: 0; background: ${pine}; color: ${mist}; font-weight: 600; cursor: pointer }
button:active { background: ${deepPine} }
:focus-visible { outline: 3px solid ${deepPine}; outline-offset: 2px }
`;
