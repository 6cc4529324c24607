const INK = '#282422';
const LINE = `fill="none" stroke="${INK}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"`;
const OPEN_EYES = `<circle cx="46" cy="65" r="3.4" fill="${INK}"/><circle cx="74" cy="65" r="3.4" fill="${INK}"/>`;

const FACES = {
  happy: `${OPEN_EYES}<path d="M54 72q6 7 12 0" ${LINE}/>`,
  sleeping: `<path d="M41 65q5 5 10 0M69 65q5 5 10 0M57 75q3 2 6 0" ${LINE}/>`,
  worried: `${OPEN_EYES}<path d="M54 77q6-6 12 0" ${LINE}/><path d="M89 47q7 10 0 12q-7-2 0-12z" fill="#8CC4F2"/>`,
  searching: `${OPEN_EYES}<path d="M54 76h6" ${LINE}/><circle cx="75" cy="65" r="11" ${LINE}/><path d="M83 74l8 9" ${LINE}/>`,
};

/** Returns the mascot, a tear-off calendar page, as SVG markup in a 120 × 120 view box. */
export function buildMascotSvg(pose, colors) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">
  <ellipse cx="60" cy="111" rx="36" ry="4.5" fill="${colors.border}"/>
  <g transform="rotate(-5 60 60)">
    <path d="M32 17h56a14 14 0 0 1 14 14v53l-18 18H32a14 14 0 0 1-14-14V31a14 14 0 0 1 14-14z" fill="#FFFEFA" stroke="${colors.border}" stroke-width="1.5"/>
    <path d="M102 84H92a8 8 0 0 0-8 8v10z" fill="#E5E2DC"/>
    <path d="M32 16h56a15 15 0 0 1 15 15v11H17V31a15 15 0 0 1 15-15z" fill="${colors.accent}"/>
    <path d="M41 11v13M79 11v13" stroke="#4A433F" stroke-width="6" stroke-linecap="round"/>
    <ellipse cx="36" cy="75" rx="5.5" ry="3.4" fill="#F8B7A2"/>
    <ellipse cx="84" cy="75" rx="5.5" ry="3.4" fill="#F8B7A2"/>
    ${FACES[pose]}
  </g>
</svg>`;
}
