export { LanguageSheet as default } from "@/settings/LanguageSheet";
