@tailwind base;
@tailwind components;
@tailwind utilities;

/* The report image finds the text baseline with an inline image, which Tailwind's reset makes a block. */
img {
  display: inline-block;
}

/* A sheet slides in from below the screen. If the page could scroll there, focus inside the sheet would drag it along. */
#root {
  overflow: clip;
}
