// The type scale. Each weight is its own bundled font, loaded by the root layout.
const style = (fontSize, lineHeight, weight, rest) => ({
  fontSize,
  lineHeight,
  fontFamily: `Inter${weight}`,
  ...rest,
});

export const TYPE = {
  page: style(32, 40, 700, { letterSpacing: -0.5 }),
  heading: style(20, 26, 700),
  title: style(17, 22, 600),
  strong: style(16, 22, 700),
  button: style(16, 22, 600),
  body: style(16, 24, 400),
  chip: style(15, 20, 600),
  // No line height: it pushes a single line off centre in an iOS input.
  input: style(16, undefined, 500),
  label: style(14, 20, 600),
  section: style(14, 20, 700, { letterSpacing: 0.5, textTransform: 'uppercase' }),
  caption: style(13, 18, 400),
  badge: style(12, 16, 600),
};

// How far text follows the system's size: less where it must share a bar or leave the camera in view.
export const TEXT_SCALE = { page: 2, overCamera: 1.3, bar: 1.3, button: 1.15 };
