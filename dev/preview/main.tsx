import { type ReactElement, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { DeviceControls } from './DeviceControls';
import { OptionSelect } from './OptionSelect';
import type { PreviewControls } from './previewControls';
import { SCREEN_SIZES, type ScreenSize } from './screenSizes';

function PreviewPage(): ReactElement {
  const [size, setSize] = useState<ScreenSize>('tablet');
  const [controls, setControls] = useState<PreviewControls>();
  const [restartCount, setRestartCount] = useState(0);

  function restartApp(): void {
    setControls(undefined);
    setRestartCount(restartCount + 1);
  }

  function reinstallApp(): void {
    localStorage.clear();
    restartApp();
  }

  return (
    <>
      <aside>
        <h1>Lintel preview</h1>
        <OptionSelect<ScreenSize>
          label="Size"
          options={{ tablet: 'Tablet', tabletPortrait: 'Tablet, portrait', phone: 'Phone' }}
          onSelect={setSize}
        />
        {controls && <DeviceControls controls={controls} />}
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={reinstallApp}>Erase the app's storage</button>
      </aside>
      <iframe
        key={restartCount}
        title="Lintel"
        src="/app.html"
        {...SCREEN_SIZES[size]}
        onLoad={event => setControls(event.currentTarget.contentWindow?.preview)}
      />
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
