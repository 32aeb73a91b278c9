export { SortableScroll } from './sortable-scroll';
export { SpringSheet } from './spring-sheet';
