@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser twins of Box, Tappable and Text, laid out as a phone lays them out. */
@layer components {
  .box {
    @apply relative flex min-h-0 min-w-0 shrink-0 flex-col content-start items-stretch;
  }
  .words {
    @apply min-w-0 max-w-full break-words;
  }
}
