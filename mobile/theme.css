@import 'tailwindcss';
@import 'uniwind';

@theme {
  --spacing: 4px;

  --color-accent: #b8480f;
  --color-accent-pressed: #93380a;
  --color-accent-soft: #fdf1e9;
  --color-page: #f4f5f6;
  --color-surface: #ffffff;
  --color-photo: #e9ecef;
  --color-line: #dfe2e6;
  --color-control: #858c96;
  --color-financed: #2b3644;
  --color-ink: #191d23;
  --color-muted: #59616c;
  --color-backdrop: #191d2380;
  --color-success: #17683f;
  --color-success-soft: #e5f4eb;
  --color-warning: #7a5200;
  --color-warning-soft: #fff3d1;
  --color-danger: #b3202a;
  --color-danger-soft: #fdeced;
  --color-info: #1d5494;
  --color-info-soft: #e7f0fa;

  /* Each weight is its own family, as React Native requires. */
  --font-plex-regular: 'IBMPlexSansArabic_400Regular';
  --font-plex-medium: 'IBMPlexSansArabic_500Medium';
  --font-plex-semibold: 'IBMPlexSansArabic_600SemiBold';

  /* In rem, so that the web build follows the browser's text size. */
  --text-display: 2.5rem;
  --text-title: 1.375rem;
  --text-heading: 1.0625rem;
  --text-button: 1rem;
  --text-body: 0.9375rem;
  --text-label: 0.8125rem;
  --text-caption: 0.75rem;
  --leading-display: 3.25rem;
  --leading-title: 2rem;
  --leading-heading: 1.625rem;
  --leading-button: 1.5rem;
  --leading-body: 1.375rem;
  --leading-label: 1.25rem;
  --leading-caption: 1.125rem;

  --radius-chip: 6px;
  --radius-field: 10px;
  --radius-card: 14px;

  --container-page: 640px;
}
