import { buildDrawingSvg } from './drawingSvg';

test('writes each stroke in its colour and width, in logical coordinates', () => {
  const strokes = [
    {
      color: '#D93A3A',
      width: 5,
      points: [
        [1, 2, 0],
        [30.5, 40, 16],
      ],
    },
  ];

  const svg = buildDrawingSvg({ strokes, width: 350, height: 200 });

  expect(svg).toContain('viewBox="0 0 350 200"');
  expect(svg).toContain('<path stroke="#D93A3A" stroke-width="5" d="M1 2L30.5 40"/>');
});
