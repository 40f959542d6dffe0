@tailwind base;
@tailwind components;
@tailwind utilities;

/* Text that the keyboard is on. */
.chosen {
  @apply bg-accent text-on-accent;
}
