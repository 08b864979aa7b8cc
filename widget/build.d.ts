/** The script's own style sheet, from scripts/buildWidget.ts. */
declare const STYLES: string;

/** A digest of the panel's code, which lets browsers keep that file for good. */
declare const PANEL_VERSION: string;

/** The workspace's colours, which the function writes in front of the loader. */
declare const LOOK: import('../domain/webChat').WidgetLook;
