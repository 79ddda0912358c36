/** `{ canDrop, isOver }`. Only a browser takes dropped files. */
export const useDroppedFiles = () => ({ canDrop: false, isOver: false });
