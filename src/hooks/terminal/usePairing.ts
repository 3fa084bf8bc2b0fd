import { usePairTerminalMutation } from '../../redux/api/generatedApi';
import { hashPin } from '../../services/pin/pinHash';
import { useServices } from '../useServices';
import { useCurrentSite } from '../useSession';
import { useAppSelector } from '../useStore';

type PairTablet = (values: { label: string; adminPin: string }) => Promise<void>;

/** Pairs this tablet to the selected site, and revokes the terminal that it was before. */
export function usePairing(): PairTablet {
  const { terminal: terminalService } = useServices();
  const site = useCurrentSite();
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const [requestPairing] = usePairTerminalMutation();

  return async function pairTablet({ label, adminPin }) {
    const adminPinHash = await hashPin(adminPin);
    const replacedTerminalId = terminalService.getState().terminalId;
    const { terminal, terminalToken } = await requestPairing({
      terminalCreate: { siteId: site.id, label, adminPinHash, replacedTerminalId },
    }).unwrap();
    terminalService.pairTerminal({
      serverUrl,
      terminalToken,
      site,
      terminal: { id: terminal.id, label, codeSuffix: terminal.codeSuffix, adminPinHash },
    });
  };
}
