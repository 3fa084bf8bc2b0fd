import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '../../src/themes/tokens';

/** Runs in the page. react-native-web has no font scale, so this rewrites its CSS. */
function installFontScale(fontScale: number) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_match, property, size) => `${property}:${size * fontScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };

  const inlineOverrides = new CSSStyleSheet();
  const selectors = new Set<string>();
  document.adoptedStyleSheets = [inlineOverrides];
  new MutationObserver(() => {
    for (const { style } of document.querySelectorAll<HTMLElement>('[style*="line-height"]')) {
      const { fontSize, lineHeight } = style;
      const selector = `[style*="font-size: ${fontSize}"][style*="line-height: ${lineHeight}"]`;
      // `allowFontScaling={false}` leaves no trace in the DOM. Such text has a size computed from
      // its container, which is fractional or has three digits.
      if (/^\d\dpx$/.test(fontSize) && !selectors.has(selector)) {
        selectors.add(selector);
        inlineOverrides.insertRule(
          `${selector}{font-size:${fontSize}!important;line-height:${lineHeight}!important}`,
        );
      }
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** Restarts the app with the largest supported font scale and with reduced motion. */
export async function applyAccessibilitySettings(page: Page) {
  await page.addInitScript(installFontScale, MAX_FONT_SCALE);
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const source = await response.text();
    const body = source.replaceAll('fontScale: 1,', `fontScale: ${MAX_FONT_SCALE},`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
}
