import type { AppDriver } from './AppDriver';

/** A display configuration in which a case is captured. */
export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  textScale?: number;
  /** Extends the viewport until the screen no longer scrolls, up to `MAX_HEIGHT`. */
  isFullLength?: boolean;
}

const MAX_HEIGHT = 2400;
/** Covers a sheet's animation and a virtualised list's layout. */
const SETTLING_TIME_MS = 350;

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};
const TABLET_INSETS = { top: 24, bottom: 20 };

const LIGHT: Variant = { name: 'light', colorScheme: 'light', ...PHONE };

export const BASIC_VARIANTS: Variant[] = [LIGHT, { name: 'dark', colorScheme: 'dark', ...PHONE }];

export const ALL_VARIANTS: Variant[] = [
  ...BASIC_VARIANTS,
  { name: 'full-length', colorScheme: 'dark', ...PHONE, isFullLength: true },
  { name: '320pt', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'text-200', colorScheme: 'light', ...PHONE, textScale: 2, isFullLength: true },
  {
    name: 'tablet-portrait',
    colorScheme: 'light',
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: TABLET_INSETS,
  },
  {
    name: 'tablet-landscape',
    colorScheme: 'dark',
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: TABLET_INSETS,
  },
];

/** Runs in the page. The frontmost scroll view comes last in the document. */
function measureScrollRange(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
  );
  const view = scrollViews.at(-1);
  return view ? view.scrollHeight - view.clientHeight : 0;
}

export async function applyVariant(app: AppDriver, variant: Variant = LIGHT): Promise<void> {
  const { colorScheme, viewport, safeAreaInsets, textScale = 1, isFullLength } = variant;
  const { page } = app;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await app.setSafeAreaInsets(safeAreaInsets);
  await app.setTextScale(textScale);
  await page.waitForTimeout(SETTLING_TIME_MS);
  if (!isFullLength) return;
  const height = Math.min(MAX_HEIGHT, viewport.height + (await page.evaluate(measureScrollRange)));
  await page.setViewportSize({ ...viewport, height });
  await page.waitForTimeout(SETTLING_TIME_MS);
}
