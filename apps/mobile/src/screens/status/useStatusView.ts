export { useStatusView } from '../../queries/useStatusView';
