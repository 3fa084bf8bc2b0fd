import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDevice } from '../useServices';

/** A QR code counts as a new scan only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 3000;

export interface MalformedCode {
  status: 'malformed';
}

type CodeSource = 'typed' | 'scanned';

interface CodeEntryOptions<Result> {
  /** Returns null for malformed text, which is neither sent to the server nor throttled. */
  parseCode: (text: string) => string | null;
  lookUpCode: (code: string) => Promise<Result>;
  onResult: (result: Result, source: CodeSource) => void;
  /** Called for each keystroke and each scan. */
  onInput: () => void;
}

interface CodeEntry<Result> {
  text: string;
  /** The outcome of the last submission, until the text changes. */
  result: Result | MalformedCode | null;
  isLookingUp: boolean;
  changeText: (text: string) => void;
  submitText: () => void;
  /** Takes the camera's repeated reports of a visible QR code. */
  handleQrCode: (text: string) => void;
}

/** Looks up a typed or scanned code, one at a time. */
export function useCodeEntry<Result>({
  parseCode,
  lookUpCode,
  onResult,
  onInput,
}: CodeEntryOptions<Result>): CodeEntry<Result> {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const [text, setText] = useState('');
  const [result, setResult] = useState<CodeEntry<Result>['result']>(null);
  const [isLookingUp, setIsLookingUp] = useState(false);
  // One frame can hold two QR codes, which arrive before `isLookingUp` is rendered.
  const hasPendingLookup = useRef(false);
  const lastSeenMsByQrCode = useRef(new Map<string, number>());

  async function submitCode(enteredText: string, source: CodeSource): Promise<void> {
    onInput();
    if (hasPendingLookup.current) {
      return;
    }
    const code = parseCode(enteredText);
    if (code === null) {
      setResult({ status: 'malformed' });
      return;
    }
    hasPendingLookup.current = true;
    setIsLookingUp(true);
    const lookupResult = await lookUpCode(code);
    hasPendingLookup.current = false;
    setIsLookingUp(false);
    // After Back, a late result would open this visitor's details for the next person.
    if (navigation.isFocused()) {
      setResult(lookupResult);
      onResult(lookupResult, source);
    }
  }

  function changeText(nextText: string): void {
    onInput();
    setText(nextText);
    setResult(null);
  }

  function handleQrCode(qrCode: string): void {
    const nowMs = clock.getMonotonicMs();
    const lastSeenMs = lastSeenMsByQrCode.current.get(qrCode) ?? -Infinity;
    lastSeenMsByQrCode.current.set(qrCode, nowMs);
    if (nowMs - lastSeenMs >= RESCAN_DELAY_MS) {
      void submitCode(qrCode, 'scanned');
    }
  }

  return {
    text,
    result,
    isLookingUp,
    changeText,
    submitText: () => void submitCode(text, 'typed'),
    handleQrCode,
  };
}
