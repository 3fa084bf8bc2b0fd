import type { ReactElement } from 'react';

import type { HeadMotion } from '../standIns/camera/headMotion';
import type { Framing } from '../standIns/camera/portraitRendering';
import { OptionSelect } from './OptionSelect';
import type { PreviewControls } from './previewControls';

interface ToggleProps {
  label: string;
  isInitiallyOn?: boolean;
  onToggle: (isOn: boolean) => void;
}

function Toggle({ label, isInitiallyOn = true, onToggle }: ToggleProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isInitiallyOn}
        onChange={event => onToggle(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function DeviceControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { camera } = controls;

  function showUploadedPhoto(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (file) {
      void camera.showPhoto(URL.createObjectURL(file));
    }
    // Choosing the same file again must also raise a change event.
    input.value = '';
  }

  return (
    <>
      <div>
        In front of the camera
        <button onClick={() => camera.showSample('graceHopper')}>Grace Hopper</button>
        <button onClick={() => camera.showSample('eileenCollins')}>Eileen Collins</button>
        <button onClick={camera.showWebcam}>Webcam</button>
        <button onClick={camera.showNobody}>Nobody</button>
      </div>
      <label>
        Photo or QR code
        <input type="file" accept="image/*" onChange={event => showUploadedPhoto(event.target)} />
      </label>
      <OptionSelect<HeadMotion>
        label="Head"
        options={{ lookAround: 'Looks around', still: 'Still', left: 'Left', right: 'Right' }}
        onSelect={camera.setHeadMotion}
      />
      <OptionSelect<Framing>
        label="Position"
        options={{
          centered: 'Centred',
          far: 'Far',
          offCenter: 'Off centre',
          twoFaces: 'Two faces',
        }}
        onSelect={camera.setFraming}
      />
      <Toggle label="Printed photo" isInitiallyOn={false} onToggle={camera.setPrinted} />
      <Toggle label="Lights" onToggle={isOn => camera.setDark(!isOn)} />
      <Toggle
        label="Camera permission"
        onToggle={isOn => camera.setPermission(isOn ? 'granted' : 'denied')}
      />
      <Toggle label="Network" isInitiallyOn={controls.isOnline()} onToggle={controls.setOnline} />
    </>
  );
}
