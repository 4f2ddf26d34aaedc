import { MANAGER_ROLES } from '../../config/roles';
import PortfolioScreen from './PortfolioScreen';
import PropertyInsightsScreen from './PropertyInsightsScreen';
import ScorecardsScreen from './ScorecardsScreen';

export const portfolioRoutes = [
  { name: 'Portfolio', component: PortfolioScreen, roles: ['pm'], path: 'portfolio' },
  {
    name: 'PropertyInsights',
    component: PropertyInsightsScreen,
    roles: MANAGER_ROLES,
    path: 'properties/:propertyId/insights',
  },
  { name: 'Scorecards', component: ScorecardsScreen, roles: MANAGER_ROLES, path: 'scorecards' },
];
