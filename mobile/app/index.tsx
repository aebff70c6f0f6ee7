export { CompetitionsScreen as default } from '@/src/competitions/CompetitionsScreen';
