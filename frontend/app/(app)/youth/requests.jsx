import { SentRequests } from '../../../components/youth/SentRequests';
import { VerifiedPageGate } from '../../../components/youth/VerifiedPageGate';

export default function YouthRequests() {
  return (
    <VerifiedPageGate>
      <SentRequests />
    </VerifiedPageGate>
  );
}
