export { navigateBack, navigateTo, confirmAndNavigate } from '../../services/navigation';
export { BackHeader, TabHeader, TitleHeader } from './Header';
export { Body, Footer, QueryBody, Screen } from './Screen';
