/** One skill a line: its group, its name, then its other spellings. */
export const SKILL_TABLE = `drafting|AutoCAD|auto cad|اتوکد|اتو کد|اتوکاد
civil|Civil 3D|civil3d|AutoCAD Civil 3D|سیویل تری دی|سیویل
civil|ETABS|ایتبس|ایتبز|اتبس
civil|SAFE|CSI SAFE|سیف
civil|SAP2000|sap 2000|سپ ۲۰۰۰
civil|Tekla Structures|tekla|xsteel|تکلا|تکلا استراکچر
civil|PLAXIS|پلکسیس|پلاکسیس
civil|OpenSees|اپنسیس|اوپنسیس
civil|WaterGEMS|واترجمز|واتر جیمز
civil|HEC-RAS|hecras|هک رس|هک راس
civil|Quantity surveying|quantity takeoff|متره و برآورد|متره
architecture|Revit|رویت|ریویت
architecture|BIM|بیم|مدل‌سازی اطلاعات ساختمان
architecture|3ds Max|3d max|3dmax|3D Studio Max|تری دی مکس|تریدی مکس
architecture|V-Ray|vray|وی ری|ویری
architecture|SketchUp|اسکچاپ|اسکچ آپ
architecture|Lumion|لومیون
architecture|Rhino|rhinoceros|راینو
architecture|Grasshopper|گرس هاپر|گراس هاپر
architecture|ArchiCAD|آرشیکد|آرچیکد
surveying|ArcGIS|arc gis|آرک جی آی اس
surveying|GIS|جی آی اس|سامانه اطلاعات جغرافیایی
mechanical|SolidWorks|solid works|solidwork|سالیدورکس|سالیدورک|سالید ورک|سالید
mechanical|CATIA|کتیا|کاتیا
mechanical|Inventor|اینونتور
mechanical|Siemens NX|unigraphics|ان ایکس|یونیگرافیکس
mechanical|ANSYS|انسیس|انسیز
mechanical|Fluent|ansys fluent|فلوئنت|فلونت
mechanical|Abaqus|آباکوس|آباکوز
mechanical|COMSOL|کامسول|کامسل
mechanical|PowerMill|پاورمیل
mechanical|CNC|سی ان سی
mechanical|Carrier HAP|hap|کریر|کریر هپ
mechanical|HVAC|تهویه مطبوع|اچ وک
mechanical|CFD|سی اف دی|دینامیک سیالات محاسباتی
process|PDMS|پی دی ام اس
process|Piping|پایپینگ
process|CAESAR II|caesar 2|caesar|سزار
process|Aspen HYSYS|hysys|هایسیس|اسپن هایسیس
process|Aspen Plus|اسپن پلاس
process|NDT|ان دی تی|آزمون غیرمخرب|تست غیرمخرب
process|HSE|اچ اس ای|بهداشت، ایمنی و محیط زیست
electrical|MATLAB|متلب|مت لب
electrical|Simulink|سیمولینک
electrical|Altium Designer|altium|آلتیوم|آلتیوم دیزاینر
electrical|Proteus|پروتئوس|پروتیوس
electrical|PSpice|پی اسپایس
electrical|EPLAN|e-plan|ایپلن|ای پلن
electrical|ETAP|ایتپ|ای تپ
electrical|DIgSILENT|powerfactory|دیگسایلنت|دیگ سایلنت
electrical|DIALux|دیالوکس|دایالوکس
electrical|PLC|پی ال سی
electrical|TIA Portal|تیا پورتال|تیا پرتال
electrical|WinCC|وین سی سی
electrical|SCADA|اسکادا
electrical|LabVIEW|لب ویو
electrical|CodeVision|codevisionavr|کدویژن
electrical|Arduino|آردوینو|آردینو
electrical|FPGA|اف پی جی ای
electrical|VHDL|وی اچ دی ال
electrical|PVsyst|پی وی سیست
electrical|Instrumentation|ابزار دقیق
industrial|Microsoft Project|MS Project|MSP|ام اس پی|ام اس پروجکت|مایکروسافت پروجکت
industrial|Primavera|P6|primavera p6|پریماورا|پریمورا
industrial|Minitab|مینی تب
industrial|COMFAR|کامفار
industrial|GAMS|گمز
industrial|SPSS|اس پی اس اس
industrial|Power BI|powerbi|پاور بی آی
industrial|Visio|ویزیو
industrial|Quality control|QC|کنترل کیفیت|کنترل کیفی|کیو سی
office|Excel|MS Excel|اکسل
office|Word|MS Word|ورد
office|PowerPoint|پاورپوینت
office|ICDL|آی سی دی ال
design|Photoshop|فتوشاپ|فوتوشاپ
design|Illustrator|ایلاستریتور|ایلوستریتور
design|CorelDRAW|corel|کورل|کورل دراو
software|Python|پایتون|پیتون
software|Java|جاوا
software|JavaScript|JS|جاوااسکریپت|جاوا اسکریپت
software|C++|cpp|سی پلاس پلاس
software|C#|csharp|c sharp|سی شارپ
software|.NET|dotnet|دات نت
software|React|reactjs|react.js|ری‌اکت|ریکت
software|Node.js|nodejs|نود جی اس
software|Django|جنگو
software|SQL Server|mssql|اس کیو ال سرور
software|Linux|لینوکس
software|Git|گیت
software|Docker|داکر`;
