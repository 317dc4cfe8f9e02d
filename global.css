@tailwind base;
@tailwind components;
@tailwind utilities;

/* The report image finds the text baseline with an inline image, which Tailwind's reset makes a block. */
img {
  display: inline-block;
}
