export { NewCompetition as default } from '@/src/competitions/NewCompetition';
