@font-face {
  font-family: 'Syne';
  font-weight: 700;
  font-display: swap;
  src: url('/admin/packages/@expo-google-fonts/syne/700Bold/Syne_700Bold.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 400;
  font-display: swap;
  src: url('/admin/packages/@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 500;
  font-display: swap;
  src: url('/admin/packages/@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url('/admin/packages/@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');
}

:root {
  color-scheme: dark;
  --canvas: #0b0b0c;
  --panel: #151517;
  --raised: #1f1f22;
  --line: #2c2c30;
  --chalk: #45454a;
  --edge: #6b6b6b;
  --ink: #f5f5f4;
  --soft: #a8a8ad;
  --brand: #ff7a1a;
  --brand-glow: linear-gradient(110deg, #ff8b2e, #ff6610);
  --tint: #2e1d10;
  --good: #3dd68c;
  --warning: #f5c451;
  --danger: #ff7b72;
  --scrim: #000000b3;

  --space-xxs: 2px;
  --space-xs: 4px;
  --space-sm: 8px;
  --space-md: 12px;
  --space-lg: 16px;
  --space-xl: 24px;
  --space-xxl: 40px;

  --radius-card: 18px;
  --radius-control: 14px;
  --radius-tag: 8px;
  --radius-pill: 999px;

  --hairline: 1px solid;
  --target: 44px;
  --control: 48px;
  --text-area: 120px;
  --photo: 160px;
  --excerpt: 320px;
  --sidebar: 272px;
  --tile: 300px;
  --form: 440px;
  --dialog: 520px;
  --column: 1080px;

  --display: Syne, system-ui, sans-serif;
  --text: 'DM Sans', system-ui, sans-serif;
  --type-hero: 700 2.25rem/1.15 var(--display);
  --type-headline: 700 1.6875rem/1.2 var(--display);
  --type-title: 700 1.4375rem/1.25 var(--display);
  --type-initials: 700 0.875rem/1 var(--display);
  --type-figure: 700 1.75rem/1.2 var(--text);
  --type-heading: 700 1.125rem/1.35 var(--text);
  --type-body: 400 1rem/1.45 var(--text);
  --type-action: 700 0.9375rem/1.3 var(--text);
  --type-label: 500 0.875rem/1.45 var(--text);
  --type-small: 400 0.875rem/1.45 var(--text);
  --type-caption: 500 0.8125rem/1.4 var(--text);
  --type-overline: 700 0.75rem/1.35 var(--text);
  --tracking-wide: 0.1em;
  --tracking-tight: -0.015em;

  --quick: 160ms;
  --pulse: 900ms;
  --pressed: 0.65;
}
