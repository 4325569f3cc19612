import { VerifiedPageGate } from '../../../components/youth/VerifiedPageGate';
import { YouthSearch } from '../../../components/youth/YouthSearch';

export default function YouthSpace() {
  return (
    <VerifiedPageGate>
      <YouthSearch />
    </VerifiedPageGate>
  );
}
