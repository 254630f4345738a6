export const NIGHT = "#15113a";
export const CANDY = ["#ff5fa2", "#ff9448", "#ffd84d", "#4de0c0", "#7f7bff"];
export const MILK = "#fff7ee";
